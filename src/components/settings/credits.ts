export const AGRIBALYSE_URL = 'https://agribalyse.ademe.fr/';

const MIT_LINK = { title: 'MIT', url: 'https://opensource.org/license/mit' };

/** The links of each entry of `settings.credits.entries`. */
export const CREDITS = [
  {
    id: 'agribalyse',
    links: [
      { title: 'AGRIBALYSE', url: AGRIBALYSE_URL },
      {
        title: 'Licence Ouverte 2.0',
        url: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
      },
    ],
  },
  {
    id: 'openFoodFacts',
    links: [
      { title: 'Open Food Facts', url: 'https://world.openfoodfacts.org/' },
      { title: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
    ],
  },
  { id: 'usda', links: [{ title: 'USDA', url: 'https://fdc.nal.usda.gov/' }] },
  { id: 'guides', links: [] },
  {
    id: 'illustrations',
    links: [
      { title: 'Fluent Emoji', url: 'https://github.com/microsoft/fluentui-emoji' },
      MIT_LINK,
    ],
  },
  { id: 'fonts', links: [{ title: 'SIL OFL 1.1', url: 'https://openfontlicense.org/' }] },
] as const;

/** The notice that the MIT licence of Fluent Emoji and Ionicons requires in every copy. */
export const MIT_NOTICE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');
