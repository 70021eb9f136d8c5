import { AuditLogScreen } from '../../screens/Admin/AuditLogScreen';
import { ReportsScreen } from '../../screens/Admin/ReportsScreen';
import { VerificationsScreen } from '../../screens/Admin/VerificationsScreen';
import { ROUTES } from '../routes';

export const adminScreens = [
  { name: ROUTES.AdminVerifications, component: VerificationsScreen },
  { name: ROUTES.AdminReports, component: ReportsScreen },
  { name: ROUTES.AdminAuditLog, component: AuditLogScreen },
];
