import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {colors} from '../../assets/theme';
import {appVersion} from '../../assets/version';
import type {FrameProps} from './bridge';
import {MAP_PAGE} from './page.generated';

const MapFrame = ({title, serverUrl, onMessage, ref}: FrameProps) => {
  const webView = useRef<WebView>(null);
  // The system may end a WebView's process, which leaves it blank until it is made anew.
  const [life, setLife] = useState(0);
  // iOS asks leave for the page's own load, with the address respelled. Nothing may load after it.
  const hasLoaded = useRef(false);
  const revive = () => {
    hasLoaded.current = false;
    setLife(life + 1);
  };
  // The tile policy asks for a Referer, and for a User-Agent that names the app.
  const baseUrl = `${serverUrl}/`;
  const source = useMemo(() => ({html: MAP_PAGE, baseUrl}), [baseUrl]);
  useImperativeHandle(
    ref,
    () => ({send: json => webView.current?.postMessage(json)}),
    [],
  );
  return (
    <WebView
      key={life}
      ref={webView}
      accessibilityLabel={title}
      source={source}
      userAgent={`ChildGpsTracker/${appVersion()}`}
      // What the list refuses would open in the browser, so it takes all and we refuse here.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={() => !hasLoaded.current}
      onMessage={({nativeEvent}) => {
        hasLoaded.current = true;
        onMessage(nativeEvent.data);
      }}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      nestedScrollEnabled
      style={styles.frame}
    />
  );
};

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.mapGround},
});

export default MapFrame;
