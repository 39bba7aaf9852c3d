import { StepStrip } from '../../components/kit';
import { useStorageText } from '../../locales/storage';

const STEPS = ['stepItems', 'stepTerms', 'stepShip'] as const;

export function RequestSteps({ current }: { current: (typeof STEPS)[number] }) {
  const t = useStorageText();
  return <StepStrip steps={STEPS.map((step) => t(step))} current={STEPS.indexOf(current)} />;
}
