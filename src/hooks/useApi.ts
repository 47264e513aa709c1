import { useSession } from '../contexts/SessionContext';
import type { ApiClient } from '../services/api/apiClient';

export function useApi(): ApiClient {
  return useSession().api;
}
