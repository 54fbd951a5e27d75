/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- a column builder's type is Drizzle's to infer */
import {bigint, timestamp} from 'drizzle-orm/pg-core';

export const instant = () => timestamp({withTimezone: true, precision: 3});

export const paise = () => bigint({mode: 'number'});
