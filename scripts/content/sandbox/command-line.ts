import { parse } from "shell-quote";

const CONTROL_OPERATORS = ["|", "|&", "||", "&&", "&", ";", "(", ")"];

/** Splits a command line into argument vectors, without `sudo`, assignments or redirects. */
export function splitCommands(commandLine: string): string[][] {
  const commands: string[][] = [[]];
  let isRedirectTarget = false;
  for (const token of parse(commandLine, (name) => `$${name}`)) {
    const words = commands[commands.length - 1];
    if (typeof token === "string" || "pattern" in token) {
      const word = typeof token === "string" ? token : token.pattern;
      const isAssignment = words.length === 0 && /^\w+=/.test(word);
      if (words.length === 1 && words[0] === "sudo" && !word.startsWith("-")) words.pop();
      if (!isRedirectTarget && !isAssignment) words.push(word);
      isRedirectTarget = false;
    } else if ("op" in token) {
      if (CONTROL_OPERATORS.includes(token.op)) commands.push([]);
      else isRedirectTarget = true;
    }
  }
  return commands.filter((words) => words.length > 0);
}

const HOST_STATE_PATTERN =
  /^(\S*\/)?((shutdown|reboot|halt|poweroff|init|telinit|kexec|hwclock|ntpdate|ntpd|chronyd|modprobe|insmod|rmmod)( |$)|systemctl (reboot|poweroff|halt|suspend|hibernate|kexec)|date .*(?<= )(-s|--set|\d{8})|sysctl .*(-w|-p|--load|--system|=))/;

/** Power, clock, kernel-module and sysctl-writing commands never run, even sandboxed. */
export function changesHostState(commandLine: string): boolean {
  return (
    /(>|tee( -a)?) *\/(proc\/sys|sys\/)/.test(commandLine) ||
    splitCommands(commandLine).some((words) => HOST_STATE_PATTERN.test(words.join(" ")))
  );
}
