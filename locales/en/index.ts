import { calendar } from './calendar';
import { common, fault, fieldFault, tabs, unit } from './common';
import { detail, drinkType, form, lookup } from './drink';
import { onboarding, settings } from './settings';
import { estimate, today } from './today';

export const en = {
  calendar,
  common,
  detail,
  drinkType,
  estimate,
  fault,
  fieldFault,
  form,
  lookup,
  onboarding,
  settings,
  tabs,
  today,
  unit,
} as const;
