import type { Locator, Page } from '@playwright/test';

import type {} from '../../../dev/AutomationBridge';
import type { RouteName, RouteParameters } from '../../../src/navigation/routes';
import type { Song } from '../../../src/song/song';
import type { Touch } from './touch';

/** The running preview. Inside `page.evaluate`, the global `barline` has its stores and services. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly touch: Touch,
  ) {}

  /** Loads the app. Calling it again is a restart: stored songs and preferences remain. */
  async launch(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'barline' in globalThis, null, { timeout: 60_000 });
    await this.page.addStyleTag({ content: '[data-testid="dev-panel-tab"] { display: none }' });
  }

  /** Returns the visible control with this accessibility label. */
  getControl(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Returns the visible elements with exactly this text. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Playwright waits for a toast that covers a control, but one that slides in can take the tap. */
  private waitUntilToastIsStill(): Promise<void> {
    return this.page.evaluate(async (requiredFrameCount) => {
      const toast = document.querySelector('[data-testid="toastAnimatedContainer"]');
      let previousTop: number | undefined;
      for (let stillFrameCount = 0; stillFrameCount < requiredFrameCount;) {
        await new Promise(requestAnimationFrame);
        const top = toast?.getBoundingClientRect().top;
        stillFrameCount = top === previousTop ? stillFrameCount + 1 : 0;
        previousTop = top;
      }
    }, 3);
  }

  /** Taps the topmost control with this accessibility label. */
  async tap(label: string | RegExp): Promise<void> {
    await this.waitUntilToastIsStill();
    await this.getControl(label).last().tap();
  }

  async navigate<Name extends RouteName>(
    name: Name,
    params?: RouteParameters[Name],
  ): Promise<void> {
    await this.page.evaluate(
      (payload) => barline.navigation.dispatch({ type: 'NAVIGATE', payload }),
      {
        name,
        params,
      },
    );
  }

  async setPro(isPro: boolean): Promise<void> {
    await this.page.evaluate(
      (plan) => barline.services.billing.setOwnedPlan(plan),
      isPro ? ('lifetime' as const) : null,
    );
    await this.page.waitForFunction(
      (value) => barline.stores.access.getState().isPro === value,
      isPro,
    );
  }

  /** Stores `song` as an own song and shows its Arrangement. */
  async openSong(song: Song): Promise<void> {
    await this.page.evaluate(
      (json) => barline.stores.library.getState().addSong(JSON.parse(json)),
      JSON.stringify(song),
    );
    await this.page.waitForFunction(
      (id) => barline.stores.song.getState().song?.id === id,
      song.id,
    );
  }

  async openDemo(index = 0): Promise<void> {
    await this.page.evaluate((demoIndex) => {
      const { demos, showSong } = barline.stores.library.getState();
      return showSong(demos[demoIndex]!.id);
    }, index);
  }

  async getOpenSong(): Promise<Song> {
    return JSON.parse(
      await this.page.evaluate(() => JSON.stringify(barline.stores.song.getState().song)),
    );
  }

  async addSampleSongs(songCount: number): Promise<void> {
    await this.page.evaluate((count) => barline.addSampleSongs(count), songCount);
  }
}
