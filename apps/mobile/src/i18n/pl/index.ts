import auth from './auth.json';
import basket from './basket.json';
import board from './board.json';
import calendar from './calendar.json';
import children from './children.json';
import classes from './classes.json';
import common from './common.json';
import dashboard from './dashboard.json';
import dues from './dues.json';
import expenses from './expenses.json';
import files from './files.json';
import handovers from './handovers.json';
import invitations from './invitations.json';
import ledger from './ledger.json';
import more from './more.json';
import notifications from './notifications.json';
import offline from './offline.json';
import payments from './payments.json';
import reports from './reports.json';
import statements from './statements.json';

export const pl = {
  auth,
  basket,
  board,
  calendar,
  children,
  classes,
  common,
  dashboard,
  dues,
  expenses,
  files,
  handovers,
  invitations,
  ledger,
  more,
  notifications,
  offline,
  payments,
  reports,
  statements,
};
