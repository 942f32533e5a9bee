import type { Conventions } from './floor-plans';

const named = (names: string) => ({ names: names.split(',') });
const plain: Conventions['tag'] = (name) => [[name], name];

/** Ways of labelling rooms that the sample plans do not use. */
export const CONVENTIONS: Record<string, Partial<Conventions>> = {
  'mixed case without numbers': { tag: plain },
  'the number above the name': { tag: (name, at) => [[`G.0${at}`, name], `${name} G.0${at}`] },
  'the number beside the name': { tag: (name, at) => [[`${name} ${at + 1}`], `${name} ${at + 1}`] },
  'sizes in feet': { tag: (name) => [[name.toUpperCase(), `12'-6" x 10'-0"`], name] },
  'a floor finish under the name': { tag: (name) => [[name.toUpperCase(), 'CARPET'], name] },
  'numbers alone': { tag: (_name, at) => [[`${201 + at}`], `Room ${201 + at}`] },
  'German with areas': {
    ...named('Küche,Wohnen,Bad,Flur,Kind,Eltern,Gäste,Technik,Abstellraum,Büro,Ankleide'),
    tag: (name, _at, area) => [[name, `${area.replace('.', ',')} m²`], name],
  },
  'French capitals with areas': {
    ...named('Séjour,Cuisine,Entrée,Salle de Bain,Chambre 1,Chambre 2,Cellier,Atelier,Placard'),
    tag: (name, _at, area) => [[name.toUpperCase(), `${area} m²`], name],
  },
  'Finnish, of which no word is known': {
    ...named('Keittiö,Olohuone,Eteinen,Makuuhuone,Varasto,Pesuhuone,Työhuone,Aula,Kirjasto'),
    notes: ['ALLAS', 'KATSO OHJE 3', 'LIESI'],
    title: ['POHJAPIIRROS', 'ASUNTO OY KOIVU'],
    tag: plain,
  },
  'upright text': { textDegrees: 90 },
  'a page turned by 90°': { rotation: 90, textDegrees: 90 },
  'a page turned by 180°, letter by letter': { rotation: 180, setting: 'letters' },
  'a page turned by 270°, text in a form': { rotation: 270, setting: 'form' },
  'spaced letters': { setting: 'spaced' },
  'a building at 30°': { buildingDegrees: 30, textDegrees: 30 },
};
