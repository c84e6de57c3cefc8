import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type SchoolClass = Schemas['SchoolClass'];
export type Role = SchoolClass['role'];
