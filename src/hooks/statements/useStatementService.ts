import { useUserServices } from '@/context/ServicesContext';
import type { StatementService } from '@/services/statements/statementService';

export function useStatementService(): StatementService {
  return useUserServices().statements;
}
