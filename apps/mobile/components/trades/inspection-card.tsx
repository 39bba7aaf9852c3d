import type { Inspection } from '@hanjeong/contract';
import { CHECK_NAMES, CHECKS } from '@hanjeong/rules';
import { useState } from 'react';
import { RADIUS } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { Badge, Card, Column, Icon, Inline, Notice, Photo, SectionHeading, Text, Touchable } from '../kit';
import { PhotoViewer } from '../photo-viewer';

const PHOTO_SIZE = 76;

export function InspectionCard({ inspection }: { inspection: Inspection }) {
  const t = useTradeText();
  const format = useFormat();
  const [viewing, setViewing] = useState<number | null>(null);
  const { result, checklist, reason, photoUrls, inspectedAt } = inspection;
  const passed = result === 'pass';
  return (
    <Card>
      <SectionHeading
        title={t('inspection')}
        hint={format.dayAndTime(inspectedAt)}
        trailing={
          <Badge
            label={t(result)}
            tone={passed ? 'green' : 'danger'}
            icon={passed ? 'shield-checkmark' : 'close-circle'}
          />
        }
      />
      {reason ? (
        <Notice text={reason} title={passed ? undefined : t('reason')} tone={passed ? 'blue' : 'danger'} />
      ) : null}
      {photoUrls.length > 0 && (
        <Inline wrap>
          {photoUrls.map((url, index) => (
            <Touchable
              key={index}
              aria-label={t('inspectionPhoto', { number: index + 1 })}
              onPress={() => setViewing(index)}
            >
              <Photo url={url} width={PHOTO_SIZE} radius={RADIUS.field} />
            </Touchable>
          ))}
        </Inline>
      )}
      <Column gap="s">
        {CHECKS.filter((check) => check in checklist).map((check) => {
          const name = CHECK_NAMES[check][format.language];
          const met = checklist[check];
          return (
            <Inline key={check}>
              <Icon
                name={met ? 'checkmark-circle' : 'close-circle'}
                size={18}
                colour={met ? 'green' : 'danger'}
              />
              <Text
                aria-label={`${name}, ${t(met ? 'met' : 'notMet')}`}
                colour={met ? 'text' : 'danger'}
                grow
              >
                {name}
              </Text>
              {!met && (
                <Text variant="chip" colour="danger" aria-hidden>
                  {t('notMet')}
                </Text>
              )}
            </Inline>
          );
        })}
      </Column>
      {viewing !== null && (
        <PhotoViewer urls={photoUrls} startAt={viewing} onClose={() => setViewing(null)} />
      )}
    </Card>
  );
}
