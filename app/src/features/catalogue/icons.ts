// A lab's files name no icons, so these are chosen by the words of its Russian text.
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Beaker from 'lucide-react-native/icons/beaker';
import Bug from 'lucide-react-native/icons/bug';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import Citrus from 'lucide-react-native/icons/citrus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Dna from 'lucide-react-native/icons/dna';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Info from 'lucide-react-native/icons/info';
import Microscope from 'lucide-react-native/icons/microscope';
import Pill from 'lucide-react-native/icons/pill';
import Ribbon from 'lucide-react-native/icons/ribbon';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Target from 'lucide-react-native/icons/target';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Utensils from 'lucide-react-native/icons/utensils';
import WineOff from 'lucide-react-native/icons/wine-off';

type Hints = [RegExp, LucideIcon][];

const CATEGORIES: Hints = [
  [/комплекс|чек|профил|программ/i, ClipboardCheck],
  [/гормон|эндокрин/i, Activity],
  [/витамин|микроэлемент/i, Citrus],
  [/онко|опухол/i, Target],
  [/вич/i, Ribbon],
  [/гепатит/i, ShieldAlert],
  [/аллерг/i, Flower2],
  [/генет/i, Dna],
  [/иммун/i, ShieldPlus],
  [/цитолог|гистолог|морфолог/i, Microscope],
  [/инфекц|микробиол|бактери|паразит/i, Bug],
  [/лекарств|токсик/i, Pill],
  [/моч[аие]/i, FlaskConical],
  [/кала/i, Beaker],
  [/кров|гемат|гемост|биохим/i, Droplet],
];

const INSTRUCTIONS: Hints = [
  [/не нужна|не требуется/i, Check],
  [/не есть|натощак|голод|еды|пищ|диет/i, Utensils],
  [/алкогол/i, WineOff],
  [/кури|курен/i, CigaretteOff],
  [/при[её]м|лекарств|препарат|антибиотик|биотин/i, Pill],
  [/собрать|собирать|контейнер/i, FlaskConical],
  [/цикл|менструац/i, Calendar],
  [/утр[оа]|минут|час/i, Clock],
];

const hinted = (hints: Hints, text: string): LucideIcon | undefined =>
  hints.find(([words]) => words.test(text))?.[1];

export const categoryIcon = (name: string): LucideIcon => hinted(CATEGORIES, name) ?? TestTubes;

export const instructionIcon = (text: string): LucideIcon => hinted(INSTRUCTIONS, text) ?? Info;
