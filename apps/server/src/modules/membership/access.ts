import type { User } from '@worthrobe/contract';
import { ApiError } from '../../http/api-error';

export function assertMember(user: User): void {
  if (user.membership !== 'member') {
    throw new ApiError('membership_required', `membership is ${user.membership}; expected member`);
  }
}
