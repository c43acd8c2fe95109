import { createInstance } from 'i18next';
import account from './vi/account.json';
import alerts from './vi/alerts.json';
import common from './vi/common.json';
import directions from './vi/directions.json';
import legal from './vi/legal.json';
import map from './vi/map.json';
import onboarding from './vi/onboarding.json';
import phone from './vi/phone.json';
import reports from './vi/reports.json';
import search from './vi/search.json';
import settings from './vi/settings.json';
import speech from './vi/speech.json';
import trip from './vi/trip.json';
import vehicles from './vi/vehicles.json';

const translation = {
  account,
  alerts,
  common,
  directions,
  legal,
  map,
  onboarding,
  phone,
  reports,
  search,
  settings,
  speech,
  trip,
  vehicles,
  errors: {
    ...common.errors,
    ...directions.errors,
    ...reports.errors,
    ...account.errors,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'vi',
  resources: { vi: { translation } },
  initAsync: false,
  // Strings go to native text and to speech, never into HTML.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
