import type { Locator, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { getCollection, getEntry, type CollectionName } from '@/content/collections';
import en from '@/i18n/locales/en.json';
import zh from '@/i18n/locales/zh.json';
import type { Language } from '@/types/content';

import { DEVICES } from './devices';
import { scaleText } from './scaleText';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export interface Configuration {
  language: Language;
  theme: 'light' | 'dark';
  device: keyof typeof DEVICES;
  /** Approximates the system's text size at 200%. */
  hasLargeText?: boolean;
}

export function getConfigurationName(configuration: Configuration): string {
  const { device, language, theme, hasLargeText } = configuration;
  return `${device}-${language}-${theme}${hasLargeText ? '-large-text' : ''}`;
}

/** Operates the built preview by roles and labels, in either language. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly configuration: Configuration,
  ) {
    const i18n = createInstance();
    void i18n.init({ resources: { en: { translation: en }, zh: { translation: zh } } });
    this.t = i18n.getFixedT(configuration.language);
  }

  /** `records` maps storage keys to values. They are stored once, so that a reload is a relaunch. */
  async launch(records: Record<string, unknown> = {}): Promise<void> {
    const { language, theme, device, hasLargeText } = this.configuration;
    const { insets, ...viewport } = DEVICES[device];
    const settings = { language, theme, disclaimerAck: true, ...(records.settings ?? {}) };

    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
    await this.page.addInitScript(
      (entries) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      },
      Object.entries({ ...records, settings }),
    );
    if (hasLargeText) {
      await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await this.page.addInitScript(scaleText, 2);
    }
    await this.page.goto('/');
    await this.page.getByText(this.t('home.modules')).waitFor();
  }

  getCollection<Name extends CollectionName>(name: Name) {
    return getCollection(name, this.configuration.language);
  }

  getEntry<Name extends CollectionName>(name: Name, id: string) {
    return getEntry(name, this.configuration.language, id);
  }

  /** Returns the first control, in the topmost dialog if any, whose name starts with `label`. */
  getControl(label: string): Locator {
    const prefix = `[aria-label^=${JSON.stringify(label)}]`;
    const control = `:is([role=button], [role=radio], [role=tab])${prefix}`;
    const isReachable = ':visible:not([aria-hidden=true] *)';
    return this.page
      .locator(`[aria-modal] ${control}, body:not(:has([aria-modal])) ${control}${isReachable}`)
      .first();
  }

  /** Taps the controls with these labels, in order. */
  async tap(...labels: string[]): Promise<void> {
    for (const label of labels) await this.getControl(label).click();
  }

  async openTab(name: 'Home' | 'Toasts' | 'Help' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  async typeText(text: string): Promise<void> {
    await this.page.locator('input:visible').last().fill(text);
  }

  /** Makes every later `Math.random()` return `value`. */
  async fixRandom(value: number): Promise<void> {
    await this.page.evaluate(`Math.random = () => ${value}`);
  }

  /** Taps a game's button, late enough not to be dropped as a double tap. */
  async tapInGame(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
      await this.tap(label);
    }
  }

  /** Returns a right or a wrong option of the question on screen. */
  async getQuizOption(isCorrect: boolean): Promise<Locator> {
    const stem = await this.page.getByTestId('quiz-stem').textContent();
    const question = this.getCollection('questions').find((candidate) => candidate.stem === stem);
    if (!question) throw new Error(`No question has the stem "${stem}".`);
    const name = question.options[(question.answerIndex + (isCorrect ? 0 : 1)) % 4];
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Answers `questionCount` questions, the first `score` of them correctly. */
  async answerQuiz(score: number, questionCount = 10): Promise<void> {
    for (let index = 0; index < questionCount; index += 1) {
      if (index > 0) await this.tap(this.t('quiz.next'));
      await (await this.getQuizOption(index < score)).click();
    }
  }

  /** Scrolls every vertical list to its end. */
  async scrollToEnd(): Promise<void> {
    await this.page.evaluate(() => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    });
  }
}
