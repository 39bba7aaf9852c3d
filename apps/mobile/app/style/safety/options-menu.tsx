import { useState } from 'react';
import { IconButton, Row, type IconName } from '../../../components/kit';
import { Sheet } from '../../../components/kit/sheet';
import { MOTION_MS, type Tone } from '../../../constants/theme';
import { useStyleText } from '../../../locales/style';

export interface MenuItem {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export function OptionsMenu({ items }: { items: MenuItem[] }) {
  const t = useStyleText();
  const [open, setOpen] = useState(false);
  const choose = ({ onPress }: MenuItem) => {
    setOpen(false);
    // iOS presents no dialog or share sheet while this one is still leaving.
    setTimeout(onPress, MOTION_MS / 2);
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('options')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('options')} flush onClose={() => setOpen(false)}>
          {items.map((item) => (
            <Row key={item.label} {...item} onPress={() => choose(item)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
