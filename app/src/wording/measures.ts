import {speedIn, type LatLng, type Units} from '@child-gps-tracker/core';
import {t} from '../assets/i18n';

export const speedText = (kmh: number, units: Units) =>
  t(`common.${units}`, {value: speedIn(units, kmh)});

export const percentText = (value: number) => t('common.percent', {value});

export const distanceText = (metres: number) =>
  metres < 1000
    ? t('common.metres', {value: Math.round(metres)})
    : t('common.kilometres', {value: Math.round(metres / 10) / 100});

export const coordinatesText = ({lat, lng}: LatLng) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The parts that are there, on one line. */
export const line = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
