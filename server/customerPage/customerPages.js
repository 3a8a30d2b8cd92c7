// The customer's page. It needs no JavaScript, and GET and HEAD change nothing.
import { randomUUID } from 'node:crypto';
import { object } from 'yup';
import { integerField } from '../../domain/fields.js';
import { MAX_MESSAGE_PHOTOS } from '../../domain/messages.js';
import { validateInput } from '../../domain/validation.js';
import { toHttpError } from '../http/errorResponses.js';
import { createNotFoundError } from '../http/errors.js';
import { registerMultipart } from '../http/multipart.js';
import { sendPage } from '../pages/templates.js';
import { readPhotoForm, sendPhoto } from '../photos/photoStore.js';
import { listSharedPhotos } from '../photos/sharedPhotos.js';
import { isPhotoInConversation, listCustomerMessages } from './conversation.js';
import {
  createExpiredLinkError,
  readCustomerLink,
  resolveCustomerLink,
} from './customerLinks.js';
import { readReplyText, saveCustomerReply } from './customerReplies.js';
import { mailFreshLink } from './linkRenewal.js';
import { summarizeProject } from './projectSummary.js';

const SEE_OTHER = 303;
const PREVIEW_PHOTO_COUNT = 4;
const querySchema = object({ before: integerField('Page', { max: 1e9 }) });

const sendCustomerPage = async (reply, link, { before = null, form }) => {
  const { context, thread, contact, basePath } = link;
  const [conversation, project] = await Promise.all([
    listCustomerMessages(context, thread, before),
    summarizeProject(context, thread),
  ]);
  return sendPage(reply, 'customerPage/page', {
    ...conversation,
    ...project,
    title: 'Your project',
    stylesheets: ['customer.css'],
    company: context.company,
    contact,
    basePath,
    previewPhotoCount: PREVIEW_PHOTO_COUNT,
    isLatestPage: before === null,
    form: {
      id: randomUUID(),
      maxPhotoCount: MAX_MESSAGE_PHOTOS,
      body: '',
      ...form,
    },
  });
};

const showPage = async (request, reply) =>
  sendCustomerPage(reply, await resolveCustomerLink(request), {
    ...validateInput(querySchema, request.query),
    form: { isSent: 'sent' in request.query },
  });

const receiveReply = async (request, reply) => {
  const link = await readCustomerLink(request);
  const form = await readPhotoForm(request, {
    maxPhotoCount: MAX_MESSAGE_PHOTOS,
  });
  if (link.isExpired) {
    throw createExpiredLinkError(link, readReplyText(form.fields));
  }
  try {
    await saveCustomerReply(link.context, link.thread, form);
  } catch (error) {
    const { statusCode, message } = toHttpError(error, request.log);
    return sendCustomerPage(reply.code(statusCode), link, {
      form: {
        body: readReplyText(form.fields),
        error: message,
        hadPhotos: form.photos.length > 0,
      },
    });
  }
  return reply.redirect(`${link.basePath}?sent#reply`, SEE_OTHER);
};

const showGallery = async (request, reply) => {
  const { context, thread, basePath } = await resolveCustomerLink(request);
  return sendPage(reply, 'customerPage/photos', {
    title: 'Photos of your roof',
    stylesheets: ['customer.css'],
    company: context.company,
    basePath,
    photos: await listSharedPhotos(context, thread.leadId),
  });
};

const showPhoto = async (request, reply) => {
  const { context, thread } = await resolveCustomerLink(request);
  const { photoId, size } = request.params;
  const isVisible =
    (await isPhotoInConversation(context, thread, photoId)) ||
    (await listSharedPhotos(context, thread.leadId)).some(
      photo => photo.id === photoId,
    );
  if (!isVisible) {
    throw createNotFoundError();
  }
  return sendPhoto(context, reply, photoId, size);
};

// A link that was cut short or gained a slash would otherwise open the staff sign-in screen.
const redirectToCustomerPage = async (request, reply) =>
  reply.redirect((await readCustomerLink(request)).basePath);

const renewLink = async (request, reply) => {
  const { context, thread } = await readCustomerLink(request);
  await mailFreshLink(context, thread);
  return sendPage(reply, 'pages/notice', {
    company: context.company,
    title: 'Check your e-mail',
    message: 'A new link is on its way to the address we have for you.',
  });
};

export default async site => {
  registerMultipart(site);
  site.get('/c/:token', showPage);
  site.post('/c/:token/messages', receiveReply);
  site.get('/c/:token/photos', showGallery);
  site.get('/c/:token/photos/:photoId/:size', showPhoto);
  site.post('/c/:token/renewal', renewLink);
  site.get('/c/:token/*', redirectToCustomerPage);
};
