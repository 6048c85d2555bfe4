import { calendar } from './calendar';
import { collection, photo, receipt } from './collection';
import { common, fault, fieldFault, tabs, unit } from './common';
import { detail, drinkType, form, lookup } from './drink';
import { privacy, pro } from './pro';
import { onboarding, settings } from './settings';
import { estimate, today } from './today';

export const en = {
  calendar,
  collection,
  common,
  detail,
  drinkType,
  estimate,
  fault,
  fieldFault,
  form,
  lookup,
  onboarding,
  photo,
  privacy,
  pro,
  receipt,
  settings,
  tabs,
  today,
  unit,
} as const;
