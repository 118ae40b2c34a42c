import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {VERSION_1_BACKUP} from '../../../test/support/backupFixture';
import {decodeBackup} from './decodeBackup';

function decodeBytes(bytes) {
  return decodeBackup(bytes, async () => {});
}

function decodeEditedBackup(path, editJson) {
  const entries = unzipSync(VERSION_1_BACKUP);
  const json = JSON.parse(strFromU8(entries[path]));
  editJson(json);
  return decodeBytes(
    zipSync({...entries, [path]: strToU8(JSON.stringify(json))}),
  );
}

it('accepts a backup that was zipped again', async () => {
  const backup = await decodeEditedBackup('circlet-backup.json', () => {});

  expect(backup.rings).toHaveLength(4);
});

it('rejects a file that is not a backup', async () => {
  await expect(decodeBytes(strToU8('a,b'))).rejects.toThrow(
    'isn’t a Circlet backup',
  );
});

it('rejects a truncated backup', async () => {
  await expect(decodeBytes(VERSION_1_BACKUP.slice(0, -1))).rejects.toThrow(
    'incomplete',
  );
});

it('rejects a newer version', async () => {
  const result = decodeEditedBackup('circlet-backup.json', manifest => {
    manifest.version = 2;
    delete manifest.rings;
  });

  await expect(result).rejects.toThrow('newer version of Circlet');
});

it.each([
  ['a Pro setting', ({settings}) => (settings.proCached = true)],
  ['a ring without its cluster', ({clusters}) => clusters.shift()],
  ['a daily ring without a revision', ({rings}) => (rings[0].revisions = [])],
  ['a repeated ring id', ({rings}) => (rings[1].id = rings[0].id)],
  ['a negative goal', ({rings}) => (rings[0].goal = -1)],
])('rejects a manifest with %s', async (_description, editJson) => {
  await expect(
    decodeEditedBackup('circlet-backup.json', editJson),
  ).rejects.toThrow('damaged');
});

it.each([
  ['an unknown event type', ({events}) => (events[0][0] = 'edit')],
  ['a nonexistent day', ({events}) => (events[0][2] = '2027-02-30')],
  ['a text delta', ({events}) => (events[0][5] = '50')],
  ['a null event', ({events}) => events.push(null)],
])('rejects a history with %s', async (_description, editJson) => {
  await expect(decodeEditedBackup('history/0.json', editJson)).rejects.toThrow(
    'damaged',
  );
});
