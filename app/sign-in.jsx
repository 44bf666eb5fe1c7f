import { router } from 'expo-router';
import BrandHeader from '../components/signIn/BrandHeader.jsx';
import SignInForm from '../components/signIn/SignInForm.jsx';
import HeldOpsNotice from '../components/sync/HeldOpsNotice.jsx';
import PillButton from '../components/ui/PillButton.jsx';
import ScrollPage from '../components/ui/ScrollPage.jsx';
import { PATHS } from '../constants/paths.js';
import { STRINGS } from '../constants/strings.js';
import { useSession } from '../context/SessionContext.jsx';

export default function SignInRoute() {
  const { account } = useSession();
  return (
    <ScrollPage>
      <BrandHeader />
      <SignInForm />
      <HeldOpsNotice />
      {account && (
        <PillButton
          tone="plain"
          label={STRINGS.signIn.notNow}
          onPress={() => router.dismissTo(PATHS.today)}
        />
      )}
    </ScrollPage>
  );
}
