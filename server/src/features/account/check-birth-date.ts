import { dateIn } from '@lab/core/rules/calendar';
import { ApiError } from '../../http/api-error';

// The network's day starts here, so a child born today anywhere in it is accepted.
const EASTERNMOST_ZONE = 'Asia/Kamchatka';

export function checkBirthDate(birthDate: string | undefined, now: Date): void {
  if (birthDate && birthDate > dateIn(EASTERNMOST_ZONE, now)) {
    throw new ApiError(400, 'birth_date_in_future', 'birthDate: this date is in the future');
  }
}
