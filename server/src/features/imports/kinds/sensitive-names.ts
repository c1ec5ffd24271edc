import { inOneAlphabet } from '@lab/core/search/alphabets';

const words = (list: string): string => String.raw`(?<!\p{L})(?:${list})(?!\p{L})`;

const HIV = [words('вич|hiv|спида?|aids'), 'иммунодефицита человека', 'immunodeficiency virus'];

const HEPATITIS = [
  'гепатит|hepatitis|австралийск',
  words('вг[авсде]|h[abcdeg]v|hb[sec][ -]?a[gb]|hbcor|(anti|анти)-?hb[sec]'),
];

const SEXUALLY_TRANSMITTED = [
  'сифил|syphil|трепонем|treponem|вассерман|микропреципитац|гоноре|гонокок|gonorrh|gonococ',
  'трихомон|trichomon|уреаплазм|ureaplasm|гарднерелл|gardnerell|шанкр|ducreyi|донованоз',
  '(хламиди|chlamydia|микоплазм|mycoplasm)(?!\\p{L}* (pneumoniae|psittaci|пневмони))',
  'pallidum|trachomatis|genitalium|urealyticum|vaginalis|granulomatis',
  'папиллом|герпес\\p{L}* (1|2|i|ii)\\b|papilloma|прост\\p{L}+ герпес|генитальн\\p{L}+ герпес|herpes simplex',
  'фемофлор|андрофлор|флороценоз|лимфотропн|lymphotropic',
  'половым пут|полов\\p{L}+ инфекц|урогенитальн\\p{L}+ инфекц|венерическ|sexually transmitted',
  words('иппп|зппп|впч|впг|рмп|hpv|hsv|htlv|rpr|rw|vdrl|tpha|stis?|stds?'),
];

const GENETICS = [
  'генетич|генетик|генотип|геном[ан]|кариотип|хромосом|мутаци|полиморфизм|секвенир|экзом',
  'отцовств|родств[оа]|аллел|делеци|транслокаци|анеуплоид|трисоми',
  'genetic|genotyp|genom|karyotyp|chromosom|mutation|polymorphism|sequencing|paternity',
  words('ген(а|е|ы|ов|ах)?|genes?|hla(?!-?dr[+-])|brca|нипт|nipt'),
];

const DRUGS = [
  'наркот|психоактив|психотроп|опиат|опиоид|каннаб|марихуан|кокаин|амфетамин|героин|метадон',
  'барбитур|бензодиазепин|фенциклидин|катинон|экстази|фентанил|мефедрон|бензоилэкгонин',
  'этилглюкуронид|трамадол|кетамин|метаквалон',
  'narcotic|drugs? of abuse|drug screen|opiate|opioid|cannab|cocaine|amphetamine|methadone',
  words(
    'опи[йя]|морфина?|кодеина?|алкогол[ья]|этанола?|лсд|мдма|morphine|alcohol|ethanol|lsd|mdma|thc|cdt',
  ),
];

// These hold HIV, hepatitis and syphilis without naming them.
const ADMISSION_PANELS = [
  'госпитал|предоперацион|перед операцией|hospital admission|pre-?operative',
];

const SENSITIVE = new RegExp(
  [HIV, HEPATITIS, SEXUALLY_TRANSMITTED, GENETICS, DRUGS, ADMISSION_PANELS].flat().join('|'),
  'u',
);

/** Errs towards yes: a needless mark costs the patient a tap, a missing one their privacy. */
export const soundsSensitive = (name: string): boolean =>
  SENSITIVE.test(
    name
      .toLowerCase()
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{L}+/gu, inOneAlphabet),
  );
