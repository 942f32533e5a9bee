/** Whole words, in lower case and without accents. A star stands for any letters. */
function anyOf(words: string): RegExp {
  return new RegExp(`^(${words.trim().split(/\s+/).join('|').replaceAll('*', '.*')})$`);
}

/** A hint only: a label that is set like its neighbours counts whatever it says. */
const ROOM = anyOf(`
  *room rooms rm alcove alfresco archive atrium attic auditorium balcony bar basement bath bay bdrm
  bed br cafe cafeteria canteen carport cellar changing circulation clo closet cloaks comms conf
  conference conservatory corr corridor court courtyard cupboard deck den dining dock dressing elec
  electrical elevator ens ensuite entrance entry exam family foyer gallery garage garden guest gym
  hall hallway jan janitor kit kitchen* lab laboratory lanai landing larder laundry ldry library
  linen living lobby lockers? loft loggia lounge master meals mech mechanical media meeting men mens
  mezz mezzanine nook nursery offices? pantry passage patio plant porch powder reception receiving retail
  retreat robe rumpus sauna scullery shop sitting snug staff stairs? staircase stairway stairwell
  stg stor storage store studio study suite terrace theatre theater toilets? utility verandah? vest
  vestibule waiting ward warehouse wc wic wir women womens workshop
  *zimmer *raum *kuche bad balkon buro diele eingang essen flur keller kind kochen schlafen wohnen
  buanderie bureau cellier chambre couloir cuisine degagement entree palier salle salon sdb sejour
  terrasse aseo bano cocina comedor despacho dormitorio habitacion pasillo recibidor sala terraza
  bagno camera corridoio cucina disimpegno ingresso ripostiglio soggiorno banheiro cozinha quarto
  varanda *kamer berging gang hal keuken overloop sovrum badrum vardagsrum kok kjokken soverom stue
  kuchnia lazienka pokoj sypialnia кухня спальня гостиная ванная коридор прихожая санузел комната
  *[室厅廳房间間厨卧卫실방] 阳台 玄関 玄关 廊下 走廊 현관`);

/** Words of notes, titles and legends. */
const NOTE = anyOf(`
  above below beyond by is are be not no all this see refer per
  typ typical note notes remove provide install verify match align min max
  scale plan plans elevation section detail details drawing drawn checked sheet project client date
  revision rev title legend schedule architects? ltd inc llc pty gmbh street road avenue
  total level dn slope fall ffl aff nts tbc tbd eq sim renovation extension residence
  grundriss massstab echelle escala planta *geschoss etage`);

/** Words that are far commoner in notes than in names. */
const NOTE_LIKE = anyOf(
  'over under to from for with at on existing exist proposed new key north up down',
);

/** Things that stand in a room or cover it. */
const THING = anyOf(`
  doors? windows? walls? floor flooring ceiling roof beams? columns? slab joists? lines? panels?
  finish tiles? carpet vinyl timber concrete paint sink basin tub vanity bench benchtop counter
  countertop worktop island cabinets? shelf shelves shelving racks? table desk chairs? sofa couch
  fridge refrigerator ref freezer oven range stove cooktop hob hood dishwasher washer dryer
  microwave heater furnace furn fan pump tank meter drain vent duct hatch ladder rail handrail
  hoist machine saw equipment fireplace skylight mirror light lights unit tv dw wm`);

function wordsOf(name: string): string[] {
  const plain = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '');
  return plain.normalize('NFC').match(/[\p{L}\p{M}]+/gu) ?? [];
}

export function hasRoomWord(name: string): boolean {
  return wordsOf(name).some((word) => ROOM.test(word));
}

export function hasKnownWord(text: string): boolean {
  return wordsOf(text).some((word) => [ROOM, NOTE, THING].some((list) => list.test(word)));
}

export function endsInRoomWord(name: string): boolean {
  return ROOM.test(wordsOf(name).at(-1) ?? '');
}

/** "Pump room" is a name and "See note 3" is not. "Sales floor" is doubtful, as "Garage door" is. */
export function wordingOf(name: string): 'name' | 'doubtful' | 'note' {
  const words = wordsOf(name);
  if (words.length === 0 || words.length > 5 || words.some((word) => NOTE.test(word)))
    return 'note';
  if (/^\(.*\)$|[:;=@!?©]|www\.|^(king|queen|single|double|sofa|bunk) bed$/i.test(name))
    return 'note';
  if (/^unit \w+$/i.test(name)) return 'name';
  const isKnown = hasRoomWord(name);
  const isQualified = isKnown && /^(new|existing|exist|proposed|north)$/.test(words[0]!);
  const isDoubtful =
    words.slice(isQualified ? 1 : 0).some((word) => NOTE_LIKE.test(word)) ||
    (isKnown ? words.slice(-1) : words).some((word) => THING.test(word));
  return isDoubtful ? 'doubtful' : 'name';
}

const INITIALS = anyOf('wic wir ada aba it av ahu idf ups icu ceo hvac ii iii iv');
const JOINING_WORD = anyOf('and of de du des del di da et und');

/** Capitals become "Kitchen" and "Walk-In", while initials and codes stay as they are. */
export function inTitleCase(name: string): string {
  if (name !== name.toUpperCase() || (name.length <= 3 && !hasRoomWord(name))) return name;
  return name.replace(/[\p{L}\p{M}\d'’]+/gu, (word) => {
    const lower = word.toLowerCase();
    if (INITIALS.test(lower) || /\d|^[b-df-hj-np-tv-xz]{1,3}$/.test(lower)) return word;
    return JOINING_WORD.test(lower) ? lower : word[0] + word.slice(1).toLowerCase();
  });
}
