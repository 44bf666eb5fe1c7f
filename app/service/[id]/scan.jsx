import { useLocalSearchParams } from 'expo-router';
import ScannerPage from '../../../components/scanner/ScannerPage.jsx';
import { useService } from '../../../hooks/useAccountState.js';
import ActiveServiceRoute from './run.jsx';

export default function ScannerRoute() {
  const { id } = useLocalSearchParams();
  const status = useService(id, (service) => service.status);
  // The office may cancel or reassign the service while the camera is open.
  if (status !== 'in_progress') return <ActiveServiceRoute />;
  return <ScannerPage serviceId={id} />;
}
