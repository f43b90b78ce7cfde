import { defineStrings } from '../../i18n/define-strings';

export const notificationStrings = defineStrings({
  en: {
    inbox: 'Inbox',
    inboxWithUnread: 'Inbox, has new notifications',
    unread: 'New',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyText: 'News about your order, service, roadside help and warranty will appear here.',
    banner: 'New notification',
    dismiss: 'Dismiss notification',
  },
  hi: {
    inbox: 'इनबॉक्स',
    inboxWithUnread: 'इनबॉक्स, नई सूचनाएँ हैं',
    unread: 'नई',
    markAllRead: 'सभी पढ़ लीं',
    emptyTitle: 'अभी कोई सूचना नहीं है',
    emptyText: 'ऑर्डर, सर्विस, रोडसाइड मदद और वारंटी की हर खबर यहाँ दिखेगी।',
    banner: 'नई सूचना',
    dismiss: 'सूचना हटाएँ',
  },
});
