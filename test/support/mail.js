const axios = require('axios');

const {getStack} = require('./stack');
const {waitUntil} = require('./waitUntil');

const listMail = async email => {
  const url = `${getStack().standInsUrl}/mail/messages`;
  return (await axios.get(url, {params: {to: email}})).data;
};

/** Resolves to the mail to `email` that links to /account/`purpose`. */
const waitForLinkMail = (email, purpose) =>
  waitUntil(async () => {
    const pattern = new RegExp(`http\\S+/account/${purpose}\\S+`);
    const mail = (await listMail(email)).find(({text}) => pattern.test(text));
    return mail && {...mail, link: mail.text.match(pattern)[0]};
  });

module.exports = {listMail, waitForLinkMail};
