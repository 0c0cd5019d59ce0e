import type { Role } from '@worthrobe/contract';
import type { Dependencies } from '../../infrastructure/dependencies';
import { getUserByEmail } from '../users/queries';
import { runUserWrite, updateUser } from '../users/user-write';
import { recordAuditEntry } from './audit-log';

/** Returns a line for the operator. */
export async function setRole(
  dependencies: Dependencies,
  email: string,
  role: Role,
): Promise<string> {
  const { id } = await getUserByEmail(dependencies.database, email);
  return runUserWrite(dependencies, id, async (write) => {
    if (write.user.role === role) return `${write.user.email} is already a ${role}.`;
    await updateUser(write, { role });
    await recordAuditEntry(write.transaction, {
      action: role === 'moderator' ? 'grant_role' : 'revoke_role',
      targetUserId: id,
      summary: `Now a ${role}`,
      createdAt: write.now,
    });
    return `${write.user.email} is now a ${role}.`;
  });
}
