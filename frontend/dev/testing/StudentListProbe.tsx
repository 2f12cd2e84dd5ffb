import { useQuery } from '@tanstack/react-query';
import { Text } from 'react-native';

import { useIsOnline } from '../../src/api/connection';
import { listStudentsOptions } from '../../src/api/generated/@tanstack/react-query.gen';
import { useIsLive } from '../../src/session/liveUpdates';

/** The smallest signed-in screen, for tests of the session, the cache and the connection. */
export function StudentListProbe() {
  const { data: students = [] } = useQuery(listStudentsOptions());
  return (
    <>
      <Text>Signed in</Text>
      <Text>{useIsOnline() ? 'Online' : 'Offline'}</Text>
      <Text>{useIsLive() ? 'Live' : 'Not live'}</Text>
      {students.map((student) => (
        <Text key={student.id}>{student.name}</Text>
      ))}
    </>
  );
}
