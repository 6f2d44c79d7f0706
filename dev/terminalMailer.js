/** Shows each mail, sign-in codes included, in the terminal instead of sending it. */
export const terminalMailer = {
  async send({ to, subject, text }) {
    const lines = [`To: ${to}`, `Subject: ${subject}`, '', ...text.trimEnd().split('\n')];
    console.log(['┌─ Mail', ...lines.map((line) => `│ ${line}`), '└─'].join('\n'));
  },
};
