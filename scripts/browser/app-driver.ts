import { readFile } from "node:fs/promises";
import type { Locator, Page } from "@playwright/test";

import { parseBackup } from "@/lib/backup/read-backup";
import { getOptions, getPrompt } from "@/lib/catalog/localize";
import { stripMarkup } from "@/lib/catalog/markup";
import { en } from "@/lib/i18n/en";
import type { Translations } from "@/lib/i18n/en";
import { ja } from "@/lib/i18n/ja";
import { createBackupText } from "@/scripts/backup-text";
import { questions } from "@/scripts/content/built-content";
import type { Language, Question } from "@/types/content";
import type { ProgressHistory } from "@/types/progress";
import { launchProfile } from "./chromium";

type Name = string | RegExp;

/** Drops white space and icon glyphs, which depend on how the prompt is drawn. */
function normalizePrompt(text: string): string {
  return text.replace(/[\s\p{Private_Use}]/gu, "");
}

/** Uses the app as a candidate does, by role and visible text. */
export class AppDriver {
  readonly page: Page;
  language: Language = "en";

  constructor(page: Page) {
    this.page = page;
  }

  static async launch(profileDirectory: string, url: string): Promise<AppDriver> {
    const [page] = (await launchProfile(profileDirectory)).pages();
    await page.goto(url);
    return new AppDriver(page);
  }

  get labels(): Translations {
    return this.language === "ja" ? ja : en;
  }

  getByRole(role: Parameters<Page["getByRole"]>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole("button", name);
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(): Locator {
    return this.page.getByRole("textbox");
  }

  getOptions(): Locator {
    return this.page
      .getByLabel(this.labels.session.options, { exact: true })
      .locator("[aria-checked]");
  }

  getChip(groupName: string, name: Name): Locator {
    return this.getByRole("radiogroup", groupName).getByRole("radio", {
      name,
      exact: true,
    });
  }

  getTab(tab: keyof Translations["tabs"]): Locator {
    return this.page.getByRole("tab", { name: this.labels.tabs[tab] });
  }

  getStartButton(): Locator {
    return this.getButton(/^Start( \d.*)?$|開始$/);
  }

  getDialogButton(name: string): Locator {
    return this.page.getByRole("dialog").getByRole("button", { name, exact: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  /** A row's name is its title followed by its caption. */
  async pressRow(title: string): Promise<void> {
    await this.page
      .getByRole("button")
      .filter({ has: this.getText(title) })
      .first()
      .click();
  }

  async openTab(tab: keyof Translations["tabs"]): Promise<void> {
    await this.getTab(tab).click();
  }

  /** The second press returns the tab to its list of exams. */
  async openExam(examId: string): Promise<void> {
    await this.openTab("lessons");
    await this.openTab("lessons");
    await this.pressRow(this.labels.scope.exam.replace("{{id}}", examId));
  }

  /** Waits for a session to open, replacing an unfinished one if the app asks. */
  async confirmNewSession(): Promise<void> {
    const confirmButton = this.getDialogButton(this.labels.practice.replaceConfirm);
    const quitButton = this.getButton(this.labels.session.quit);
    await confirmButton.or(quitButton).waitFor();
    if (await confirmButton.isVisible()) await confirmButton.click();
    await quitButton.waitFor();
  }

  async startSession(length: number | string): Promise<void> {
    await this.getChip(this.labels.practice.length, String(length)).click();
    await this.getStartButton().click();
    await this.confirmNewSession();
  }

  async startLesson(length: number | string): Promise<void> {
    await this.openExam("101");
    await this.startSession(length);
  }

  async startDrills(length: number | string): Promise<void> {
    await this.openTab("commands");
    await this.startSession(length);
  }

  async startMock(): Promise<void> {
    await this.openExam("101");
    await this.pressRow(this.labels.mode.mock);
    await this.confirmNewSession();
  }

  async handInMock(): Promise<void> {
    await this.pressButton(this.labels.mock.handIn);
    await this.getDialogButton(this.labels.mock.handIn).click();
  }

  /** Each option's text without its leading marker. */
  async readOptionTexts(): Promise<string[]> {
    await this.getOptions().first().waitFor();
    return (await this.getOptions().allTextContents()).map((text) => text.slice(1));
  }

  /** Identifies the unanswered question on screen by its text. */
  async readQuestion(): Promise<Question> {
    const promptText = await this.getByRole(
      "group",
      this.labels.session.question,
    ).innerText();
    const prompt = normalizePrompt(promptText.replace(this.labels.session.wrapLines, ""));
    const optionTexts =
      (await this.getOptions().count()) > 0 ? await this.readOptionTexts() : [];
    const question = questions.find(
      (candidate) =>
        normalizePrompt(stripMarkup(getPrompt(candidate, this.language))) === prompt &&
        (candidate.kind === "command" ||
          getOptions(candidate, this.language).every((option) =>
            optionTexts.includes(stripMarkup(option)),
          )),
    );
    if (!question) throw new Error(`No question has the prompt "${prompt}"`);
    return question;
  }

  /** Picks or types an answer without submitting it. */
  async enterAnswer(isCorrect: boolean): Promise<Question> {
    const question = await this.readQuestion();
    if (question.kind === "command") {
      await this.getField().fill(
        isCorrect ? question.acceptedAnswers[0] : "wrong answer",
      );
      return question;
    }
    const displayedTexts = await this.readOptionTexts();
    const picks = getOptions(question, this.language)
      .filter((_, index) => question.correctIdx.includes(index) === isCorrect)
      .slice(0, question.correctIdx.length);
    for (const pick of picks)
      await this.getOptions()
        .nth(displayedTexts.indexOf(stripMarkup(pick)))
        .click();
    return question;
  }

  async submitAnswer(isCorrect: boolean): Promise<Question> {
    const { submit, correct, incorrect } = this.labels.session;
    const question = await this.enterAnswer(isCorrect);
    await this.pressButton(submit);
    await this.page
      .getByRole("alert")
      .getByText(isCorrect ? correct : incorrect, { exact: true })
      .waitFor();
    return question;
  }

  async answerQuestions(results: boolean[]): Promise<Question[]> {
    const answered: Question[] = [];
    for (const isCorrect of results) {
      answered.push(await this.submitAnswer(isCorrect));
      await this.pressButton(this.labels.session.next);
    }
    return answered;
  }

  async chooseBackupFile(file: string | Buffer): Promise<void> {
    await this.openTab("settings");
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressRow(this.labels.backup.restore),
    ]);
    await chooser.setFiles(
      typeof file === "string"
        ? file
        : { name: "backup.json", mimeType: "application/json", buffer: file },
    );
  }

  async restoreHistory(history: ProgressHistory): Promise<void> {
    await this.restoreBackup(Buffer.from(createBackupText(history)));
  }

  async restoreBackup(file: string | Buffer): Promise<void> {
    await this.chooseBackupFile(file);
    await this.getDialogButton(this.labels.backup.confirm).click();
    await this.getText(this.labels.backup.restored).waitFor();
  }

  /** Reads what is stored by saving a backup from Settings. */
  async readHistory(): Promise<ProgressHistory> {
    await this.openTab("settings");
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.pressRow(this.labels.backup.save),
    ]);
    const result = parseBackup(await readFile(await download.path(), "utf8"));
    if ("fault" in result)
      throw new Error(`The saved backup has the fault "${result.fault}"`);
    return result.backup.history;
  }
}
