import express from 'express';
import {HOST} from '../stack/config';
import {createMailCatcher} from './mail';
import {createPushRouter} from './push';

const [smtpPort, httpPort] = process.argv.slice(2).map(Number);
const mailCatcher = createMailCatcher();

mailCatcher.smtpServer.listen(smtpPort, HOST);
express()
  .disable('etag')
  .use(mailCatcher.router, createPushRouter())
  .listen(httpPort, HOST);
