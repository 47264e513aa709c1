import { useServices } from '../../contexts/ServicesContext';
import { getRecordStore, type RecordStore } from '../../services/storage/recordStore';

export function useRecordStore(): RecordStore {
  return getRecordStore(useServices());
}
