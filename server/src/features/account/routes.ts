import * as api from '@lab/core/api/account';
import { route } from '../../http/route';
import { deleteAccount } from './delete-account';
import { addDependant, removeDependant, updateDependant } from './dependants';
import { readUser } from './read-user';
import { registerDevice } from './register-device';
import { updateProfile } from './update-profile';

export const accountRoutes = [
  route(api.getMe, ({ db }, { actor }) => readUser(db, actor.id)),
  route(api.updateMe, (deps, { actor, body }) => updateProfile(deps, actor, body)),
  route(api.deleteMe, (deps, { actor }) => deleteAccount(deps, actor)),
  route(api.registerDevice, (deps, { actor, body }) => registerDevice(deps, actor, body)),
  route(api.addDependant, (deps, { actor, body }) => addDependant(deps, actor.id, body)),
  route(api.updateDependant, (deps, { actor, params, body }) =>
    updateDependant(deps, actor.id, params.id, body),
  ),
  route(api.removeDependant, (deps, { actor, params }) =>
    removeDependant(deps, actor.id, params.id),
  ),
];
