import { Banner } from '../../../shared/components/Banner';
import { useNotices } from '../hooks/useNotices';

export function Notices() {
  return useNotices().map(notice => <Banner key={notice.icon} {...notice} />);
}
