import { MAP_CREDITS } from '../geo/credits';
import type { Localised } from '../language';
import type { LegalPage } from './page';

const FONT_CREDITS = [
  'Fraunces © 2018 The Fraunces Project Authors (SIL Open Font License 1.1)',
  'Klee One © 2020 The Klee Project Authors (SIL Open Font License 1.1)',
  'Ionicons © Ionic (MIT License)',
];

/** A credit keeps its publisher's wording in every language. */
const verbatim = (credit: string): Localised => ({ en: credit, ja: credit });

export const CREDITS: LegalPage = {
  title: { en: 'Data credits', ja: 'データの出典' },
  namesOperator: false,
  sections: [
    {
      heading: { en: 'The border and place names', ja: '県境と地名' },
      paragraphs: [
        {
          en: 'Kochi’s border and its place names are adapted from public data, chiefly Japan’s 2015 census areas and the Digital Agency’s address registry. The publishers did not make this app and do not vouch for it.',
          ja: '高知県の境界と地名は、次の公開データを加工して作成しています。各提供元がこのアプリを作成または保証するものではありません。',
        },
        ...MAP_CREDITS.map(verbatim),
      ],
    },
    {
      heading: { en: 'Fonts and icons', ja: 'フォントとアイコン' },
      paragraphs: FONT_CREDITS.map(verbatim),
    },
  ],
};
