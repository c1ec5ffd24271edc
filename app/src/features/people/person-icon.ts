import { ageInYears } from '@lab/core/rules/age';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import UserRound from 'lucide-react-native/icons/user-round';

export const personIcon = (birthDate: string, today: string): LucideIcon =>
  ageInYears(birthDate, today) < 12 ? Baby : UserRound;
