import { isOfflineSwitchOn, setOfflineSwitch } from '../src/native/network.web';
import { type Place, SETTINGS_WANTED, simulator } from '../src/native/simulator.web';

interface Choices extends HTMLFormElement {
  place: RadioNodeList;
  offline: HTMLInputElement;
  sampleScene: HTMLInputElement;
}

/** Makes the panel beside the phone show and change what is simulated. */
export function connectPanel(): void {
  const details = document.querySelector<HTMLDetailsElement>('#panel details')!;
  connectChoices(details.querySelector<Choices>('form')!);

  // The width at which page.css leaves room beside the phone.
  const roomy = matchMedia('(min-width: 760px)');
  details.open = roomy.matches;
  roomy.addEventListener('change', () => (details.open = roomy.matches));

  const settingsHint = details.querySelector<HTMLElement>('.settings')!;
  window.addEventListener(SETTINGS_WANTED, () => {
    details.open = true;
    settingsHint.hidden = false;
  });
  simulator.subscribe(() => (settingsHint.hidden = true));
}

function connectChoices(form: Choices): void {
  const { place, offline, sampleScene } = form;
  place.value = simulator.getState().place;
  sampleScene.checked = simulator.getState().sampleScene;
  offline.checked = isOfflineSwitchOn();

  form.addEventListener('change', ({ target }) => {
    if (target === offline) setOfflineSwitch(offline.checked);
    else simulator.setState({ place: place.value as Place, sampleScene: sampleScene.checked });
  });
}
