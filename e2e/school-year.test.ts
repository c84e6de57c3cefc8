/**
 * One class from an empty account to its next school year, on a treasurer's, a parent's and a
 * teacher's phone. The parts run in this order, and each step starts where the last one ended.
 */
import './school-year/joining';
import './school-year/money';
import './school-year/events';
import './school-year/year-end';
