import {
  GEOFENCE_NAME_LENGTH,
  type Geofence,
  type LatLng,
  type Tracker,
} from '@child-gps-tracker/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';
import {geofenceApi} from '../../api/geofences';
import {colors} from '../../assets/theme';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/forms/Chip';
import Problem from '../../components/forms/Problem';
import TextField from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import Wrap from '../../components/forms/Wrap';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Scroller from '../../components/Scroller';
import {useConfirm} from '../../contexts/ConfirmContext';
import {now} from '../../tasks/clock';
import {promiseText} from '../../wording/geofence';
import {
  changeBetween,
  circleOf,
  draftOf,
  DraftSchema,
  newDraft,
  type Draft,
} from './draft';
import EditorMap from './EditorMap';
import OptionFields from './OptionFields';
import PlaceSearch from './PlaceSearch';
import Preview from './Preview';
import RadiusField from './RadiusField';
import ScheduleFields from './ScheduleFields';

const GeofenceForm = ({
  tracker,
  geofence,
}: {
  tracker: Tracker;
  geofence?: Geofence;
}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [add] = geofenceApi.useAddGeofenceMutation();
  const [change] = geofenceApi.useChangeGeofenceMutation();
  const [remove] = geofenceApi.useDeleteGeofenceMutation();
  const [initialValues] = useState<Draft>(() =>
    geofence ? draftOf(geofence, now()) : newDraft(tracker),
  );
  const [jumps, setJumps] = useState(0);
  const mapCentre = useRef<LatLng>(undefined);
  /** A name that came from a search may be replaced by the next; a typed one never. */
  const suggestedName = useRef('');
  const scroller = useRef<ScrollView>(null);
  const trackerId = tracker.id;

  const form = useForm({
    initialValues,
    schema: DraftSchema,
    submit: (settings): Promise<void> =>
      (geofence
        ? change({id: geofence.id, ...changeBetween(initialValues, settings)})
        : add({trackerId, settings})
      )
        .unwrap()
        .then(leave),
  });
  const leave = useLeaveGuard(form.isDirty);
  const draft = form.values;
  const circle = circleOf(draft);

  const nameProblem = form.problemOf('name', t('editor.name'));
  useEffect(() => {
    if (nameProblem) {
      scroller.current?.scrollTo({y: 0});
    }
  }, [nameProblem, form.tries]);

  const place = (
    {lat, lng}: LatLng,
    isJump: boolean,
    more?: Partial<Draft>,
  ) => {
    form.change({centerLat: lat, centerLng: lng, ...more});
    setJumps(isJump ? jumps + 1 : jumps);
  };
  const pick = (found: LatLng, placeName: string) => {
    const isTyped = draft.name !== '' && draft.name !== suggestedName.current;
    suggestedName.current = [...placeName]
      .slice(0, GEOFENCE_NAME_LENGTH)
      .join('');
    place(found, true, isTyped ? {} : {name: suggestedName.current});
  };
  const askToDelete = ({id, name}: Geofence) =>
    confirm({
      title: t('editor.deleteTitle', {name}),
      body: t('editor.deleteBody'),
      confirm: t('editor.delete'),
      onConfirm: async () => (await remove({id, trackerId})).error ?? leave(),
    });

  return (
    <Screen
      title={geofence?.name ?? t('editor.newTitle')}
      actions={
        geofence && (
          <IconButton
            icon="trash-can-outline"
            color={colors.text}
            label={t('editor.deleteLabel')}
            onPress={() => askToDelete(geofence)}
          />
        )
      }
      footer={
        <>
          {/* The field at fault may have scrolled out of sight. */}
          <Problem
            text={
              form.tries > 0 &&
              (circle
                ? Boolean(form.errors.windows) && t('editor.checkSchedule')
                : t('editor.unplaced'))
            }
          />
          <Button
            label={t('common.save')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      {/* Until there is a circle the map shows the whole world, whose middle is no hint. */}
      <PlaceSearch
        mapCentre={() => (circle ? mapCentre.current : undefined)}
        onPick={pick}>
        <EditorMap
          tracker={tracker}
          geofenceId={geofence?.id}
          circle={circle}
          jumps={jumps}
          onPlace={place}
          onMove={centre => (mapCentre.current = centre)}
        />
        <Scroller ref={scroller}>
          <AppText look="small" centred>
            {t(circle ? 'editor.placeHint' : 'editor.firstHint')}
          </AppText>
          <TextField
            {...form.field('name', t('editor.name'))}
            placeholder={t('editor.namePlaceholder')}
            autoComplete="off"
            selectTextOnFocus
          />
          <RadiusField
            radiusM={draft.radiusM}
            onChange={radiusM => form.change({radiusM})}
          />
          <Wrap>
            {(['onEnter', 'onExit'] as const).map(direction => (
              <Chip
                key={direction}
                hasTick
                label={t(`editor.${direction}`)}
                isChosen={draft[direction]}
                style={styles.half}
                onPress={() => form.change({[direction]: !draft[direction]})}
              />
            ))}
          </Wrap>
          <ScheduleFields form={form} childName={tracker.childName} />
          <Card>
            <AppText look="label">
              {promiseText(draft, tracker.childName)}
            </AppText>
            <Preview trackerId={trackerId} draft={draft} />
          </Card>
          <OptionFields form={form} />
        </Scroller>
      </PlaceSearch>
    </Screen>
  );
};

const styles = StyleSheet.create({
  half: {flexBasis: '40%'},
});

export default GeofenceForm;
