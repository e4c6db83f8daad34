import type {Alert} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../assets/theme';
import AlertRow from '../../components/AlertRow';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useUnits} from '../../store/hooks';
import {useTicking} from '../../tasks/clock';
import {alertSentence} from '../../wording/alert';
import {momentText} from '../../wording/time';
import type {InboxEntry} from './folding';

const FoldedRow = ({
  run,
  onOpen,
}: {
  run: InboxEntry;
  onOpen: (alert: Alert) => void;
}) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  const [newest] = run;
  const latest = useTicking(now => alertSentence(newest, units, now));
  const since = useTicking(now =>
    momentText((run[run.length - 1] ?? newest).occurredAt, now),
  );
  return (
    <View style={styles.group}>
      <Row
        icon="swap-horizontal"
        title={t('inbox.folded', {
          crossings: run.length,
          place: newest.geofenceName ?? '',
        })}
        detail={t('inbox.latest', {what: latest})}
        expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color={colors.muted}
          />
        }>
        <AppText look="small">{t('inbox.since', {time: since})}</AppText>
      </Row>
      {isOpen && (
        <View style={[styles.group, styles.indented]}>
          {run.map(alert => (
            <AlertRow
              key={alert.id}
              alert={alert}
              onPress={() => onOpen(alert)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {gap: space.s},
  indented: {marginLeft: space.l},
});

export default FoldedRow;
