import {formatter} from '@lingui/format-json'

export default {
  locales: ['ja'],
  sourceLocale: 'ja',
  orderBy: 'message',
  format: formatter({style: 'minimal'}),
  catalogs: [
    {
      path: '<rootDir>/src/locale/{locale}',
      include: ['src'],
      exclude: ['**/__tests__/**', '**/*.d.ts'],
    },
  ],
}
