import {removeControlCharacters} from '../../../common/characters';
import {colorHexSchema} from '../../../common/api/fields';
import type {Day} from '../../../common/day';
import {MAX_NAME_LENGTH, MAX_UNIT_LENGTH} from '../../../common/limits';
import {RING_COLORS} from '../ringColors';
import {ImportError} from './ImportError';
import type {ImportFile, ParsedFile, ParsedRing} from './importTypes';
import {normalizeHistory} from './normalizeHistory';
import {createUniqueName, getNameKey, truncateLabel} from './ringNames';

function getColorHex({colorHex}: ParsedRing, ringIndex: number): string {
  const defaultColor =
    RING_COLORS[ringIndex % RING_COLORS.length] ?? RING_COLORS[0];
  return colorHexSchema.isValidSync(colorHex)
    ? colorHex.toUpperCase()
    : defaultColor.colorHex;
}

function listTruncationWarnings({name, unit = ''}: ParsedRing): string[] {
  const labels = [
    {fieldName: 'name', text: name, maxLength: MAX_NAME_LENGTH},
    {fieldName: 'unit', text: unit, maxLength: MAX_UNIT_LENGTH},
  ];
  return labels
    .filter(
      ({text, maxLength}) =>
        truncateLabel(text, maxLength) !== removeControlCharacters(text),
    )
    .map(
      ({fieldName, maxLength}) =>
        `The ${fieldName} is shortened to ${maxLength} characters.`,
    );
}

/** Applies Circlet's limits to the rings of any format, with a warning for each change. */
export function normalizeFile(parsedFile: ParsedFile, today: Day): ImportFile {
  if (parsedFile.rings.length === 0) {
    throw new ImportError(
      ['This file has nothing to import.', ...parsedFile.warnings].join(' '),
    );
  }

  const file: ImportFile = {
    format: parsedFile.format,
    rings: [],
    warnings: parsedFile.warnings.map(message => ({ringName: null, message})),
  };
  const usedNameKeys = new Set<string>();
  parsedFile.rings.forEach((ring, index) => {
    const baseName = truncateLabel(ring.name, MAX_NAME_LENGTH) || 'Untitled';
    const name = createUniqueName(baseName, usedNameKeys);
    usedNameKeys.add(getNameKey(name));
    const {warnings: historyWarnings, ...history} = normalizeHistory(
      ring,
      today,
    );
    file.rings.push({
      name,
      baseName,
      clusterName:
        truncateLabel(ring.clusterName ?? '', MAX_NAME_LENGTH) ||
        parsedFile.format,
      source: ring.source ?? 'manual',
      colorHex: getColorHex(ring, index),
      unit: truncateLabel(ring.unit ?? '', MAX_UNIT_LENGTH),
      archived: ring.archived ?? false,
      ...history,
    });
    const messages = [
      ...listTruncationWarnings(ring),
      ...ring.warnings,
      ...historyWarnings,
    ];
    if (name !== baseName) {
      messages.push(
        'The file has another ring of this name, so this one is numbered.',
      );
    }
    file.warnings.push(...messages.map(message => ({ringName: name, message})));
  });
  return file;
}
