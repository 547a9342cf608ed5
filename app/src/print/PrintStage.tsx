import { memo, type ReactElement, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { snapshotPixel, snapshotPrint } from '../native/snapshot';
import { useTheme } from '../styles/theme';
import { type PrintJob, usePrintJobs } from './composePrint';
import { Frame } from './Frame';

/**
 * Where `composePrint` lays its frames out. It stands behind the screens and under a cover,
 * because a view that is transparent, transformed or not displayed snapshots as a blank.
 */
export function PrintStage(): ReactElement | null {
  const jobs = usePrintJobs();
  const backgroundColor = useTheme().colors.page;
  if (jobs.length === 0) return null;
  return (
    <View aria-hidden style={styles.stage}>
      {jobs.map(job => (
        <Sheet key={job.id} job={job} />
      ))}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
    </View>
  );
}

// Memoised so that another job's coming and going does not load this one's photo again.
const Sheet = memo(({ job }: { job: PrintJob }): ReactElement => {
  const sheet = useRef<View>(null);

  async function snapshot(): Promise<void> {
    // `onLoad` says that the photo is decoded. Two frames later it has been drawn too.
    await nextFrame();
    await nextFrame();
    if (sheet.current) await snapshotPrint(sheet.current).then(job.resolve, job.reject);
  }

  return (
    <View ref={sheet} collapsable={false} style={styles.sheet}>
      <Frame pixel={snapshotPixel()} inscription={job}>
        <Image
          source={{ uri: job.photoUri }}
          resizeMode="cover"
          resizeMethod="scale"
          fadeDuration={0}
          onLoad={snapshot}
          onError={() => job.reject(new Error('The photo could not be read.'))}
          style={StyleSheet.absoluteFill}
        />
      </Frame>
    </View>
  );
});

const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { position: 'absolute', top: 0, left: 0 },
});
