import type {PageEvent, Scene} from '../bridge';

const {ReactNativeWebView: webView} = window as {
  ReactNativeWebView?: {postMessage: (json: string) => void};
};

export function tell(event: PageEvent): void {
  const json = JSON.stringify(event);
  if (webView) {
    webView.postMessage(json);
  } else {
    parent.postMessage(json, location.origin);
  }
}

export function onSceneChange(apply: (change: Partial<Scene>) => void): void {
  const listener = ({source, origin, data}: MessageEvent<string>) => {
    if (webView || (source === parent && origin === location.origin)) {
      apply(JSON.parse(data) as Partial<Scene>);
    }
  };
  // Capturing hears both: iOS sends to the window, Android to the document.
  window.addEventListener('message', listener, true);
}
