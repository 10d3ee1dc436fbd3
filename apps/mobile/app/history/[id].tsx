export { HistoryScreen as default } from '../../src/components/calendar/CalendarScreen';
