import { useLocalSearchParams } from 'expo-router';
import ScannerPage from '../../../components/scanner/ScannerPage.jsx';
import { useService } from '../../../hooks/useAccountState.js';
import ActiveServiceRoute from './run.jsx';

export default function ScannerRoute() {
  const service = useService(useLocalSearchParams().id);
  // The office may cancel or reassign the service while the camera is open.
  if (service?.status !== 'in_progress') return <ActiveServiceRoute />;
  return <ScannerPage service={service} />;
}
