import { useEffect, useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { useAction } from '@/api/useWrite';
import { GoHome } from '@/components/GoHome';
import { Screen } from '@/components/Screen';
import { IconButton } from '@/components/Tappable';
import { REPORT_IDS } from '@/testIds/reports';
import { shareFile } from './handOver';
import { viewedFile } from './viewedFile';

export function ViewerScreen(): ReactElement {
  const [file] = useState(viewedFile.get);
  const share = useAction(shareFile);
  useEffect(() => () => viewedFile.set(null), []);
  if (!file) return <GoHome />;

  return (
    <Screen
      name="viewer"
      title="Preview"
      subtitle={file.name}
      actions={<IconButton icon="share-outline" label="Share" onPress={() => share.run(file)} />}
    >
      <WebView
        testID={REPORT_IDS.viewer}
        source={{ uri: file.uri }}
        originWhitelist={['file://*']}
        allowingReadAccessToURL={file.uri}
        javaScriptEnabled={false}
        incognito
      />
    </Screen>
  );
}
