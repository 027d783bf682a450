import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '@/domain/formatter';
import * as backup from './messages/backup';
import * as common from './messages/common';
import * as detail from './messages/detail';
import * as format from './messages/format';
import * as lists from './messages/lists';
import * as paywall from './messages/paywall';
import * as quickAdd from './messages/quick-add';
import * as settings from './messages/settings';
import * as sync from './messages/sync';
import * as tags from './messages/tags';
import * as voice from './messages/voice';

// Each `ko` has the type of its `en`. That includes the `_one` keys, which Korean needs because Hermes has no
// `Intl.PluralRules` and i18next then applies the English rule to every language.
const NAMESPACES = {
  backup,
  common,
  detail,
  format,
  lists,
  paywall,
  quickAdd,
  settings,
  sync,
  tags,
  voice,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

export function createI18n(language: Locale['language']): I18n {
  const messages = Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, namespace]) => [name, namespace[language]]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: messages },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
