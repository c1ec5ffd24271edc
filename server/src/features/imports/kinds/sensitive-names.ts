const words = (list: string): string => String.raw`(?<!\p{L})(?:${list})(?!\p{L})`;

const HIV = [words('вич|hiv|спида?|aids'), 'иммунодефицита человека', 'immunodeficiency virus'];

const HEPATITIS = [
  'гепатит|hepatitis|австралийск',
  words('h[abcdeg]v|hb[sec][ -]?a[gb]|hbcor|(anti|анти)-?hb[sec]'),
];

const SEXUALLY_TRANSMITTED = [
  'сифил|syphil|трепонем|treponem|вассерман|гоноре|гонокок|gonorrh|gonococ',
  'трихомон|trichomon|уреаплазм|ureaplasm|гарднерелл|gardnerell|шанкр|ducreyi|донованоз',
  '(хламиди|chlamydia|микоплазм|mycoplasm)(?!\\p{L}* (pneumoniae|psittaci|пневмони))',
  'папиллом|papilloma|прост\\p{L}+ герпес|генитальн\\p{L}+ герпес|herpes simplex',
  'фемофлор|андрофлор|флороценоз|лимфотропн|lymphotropic',
  'половым пут|полов\\p{L}+ инфекц|урогенитальн\\p{L}+ инфекц|венерическ|sexually transmitted',
  words('иппп|зппп|впч|впг|hpv|hsv|rpr|rw|vdrl|tpha|stis?|stds?'),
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
  'narcotic|drugs? of abuse|drug screen|opiate|opioid|cannab|cocaine|amphetamine|methadone',
  words(
    'морфина?|кодеина?|алкогол[ья]|этанола?|лсд|мдма|morphine|alcohol|ethanol|lsd|mdma|thc|cdt',
  ),
];

const SENSITIVE = new RegExp(
  [HIV, HEPATITIS, SEXUALLY_TRANSMITTED, GENETICS, DRUGS].flat().join('|'),
  'u',
);

/** Errs towards yes: a needless mark costs the patient a tap, a missing one their privacy. */
export const soundsSensitive = (name: string): boolean => SENSITIVE.test(name.toLowerCase());
