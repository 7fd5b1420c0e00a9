// The first step: what the app is, its privacy statement and its disclaimer.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DISCLAIMER, PRIVACY_SUMMARY } from '../../config/legalText';
import { SkylineScene } from './scenes/SkylineScene';
import { StepLayout, type StepProps } from './StepLayout';
import { StepPoint } from './StepPoint';

export function WelcomeStep({ onNext, onOpenPage }: StepProps): ReactElement {
  return (
    <StepLayout
      scene={<SkylineScene />}
      title="Welcome to Pegwise"
      message="Winnipeg, before you head out."
      buttons={
        <>
          <Button label="Get started" onPress={onNext} />
          <Button
            kind="plain"
            label="What leaves your phone"
            onPress={() => onOpenPage('privacy')}
          />
        </>
      }
    >
      <StepPoint icon={ShieldCheck} title="Private" text={PRIVACY_SUMMARY} />
      <StepPoint icon={Signpost} title="Independent" text={DISCLAIMER} />
    </StepLayout>
  );
}
