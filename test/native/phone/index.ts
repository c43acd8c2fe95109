import { accountModules } from './accounts';
import { expoGlobal } from './expo';
import { permissionModules } from './permissions';
import { soundModules } from './sound';
import { systemModules } from './system';

/**
 * Stands in for a phone's native modules, and for nothing above them: each
 * library's JavaScript runs as it is. What they do was read from their sources.
 */
export function createPhone(os: string, emit: (name: string, body?) => void) {
  const phone: any = { os, emit };
  phone.native = {
    ...systemModules(phone),
    ...permissionModules(phone),
    ...soundModules(phone),
    ...accountModules(phone),
  };
  phone.expo = expoGlobal(phone);
  return phone;
}
