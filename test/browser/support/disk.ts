import type { Device } from './device';

/** While the disk is full, every write to the app's storage fails. */
export const setDiskFull = ({ page }: Device, full: boolean) =>
  page.evaluate(failing => {
    const store = IDBObjectStore.prototype as IDBObjectStore & {
      workingPut?: IDBObjectStore['put'];
    };
    store.workingPut ??= store.put;
    store.put = failing
      ? () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        }
      : store.workingPut;
  }, full);
