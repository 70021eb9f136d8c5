import { useEffect, useRef, useState } from 'react';
import logins from '../logins.json';

const SMS_POLL_INTERVAL_MS = 1500;

const fetchLatestSms = async () => {
  const response = await fetch('/dev/sms');
  return response.ok ? (await response.json()).items[0] : undefined;
};

const useLatestSms = () => {
  const [sms, setSms] = useState();
  useEffect(() => {
    const intervalId = setInterval(
      () => fetchLatestSms().then(setSms, () => setSms(undefined)),
      SMS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);
  return sms;
};

/** Shows the app in a phone-sized frame, beside the dev logins and the latest SMS. */
export const PhoneFrame = () => {
  const iframeRef = useRef(null);
  const sms = useLatestSms();

  const setOffline = ({ target }) =>
    iframeRef.current.contentWindow.dispatchEvent(
      new Event(target.checked ? 'offline' : 'online'),
    );

  return (
    <main className="stage">
      <iframe
        ref={iframeRef}
        title="Shila"
        src={window.location.href}
        allow="geolocation; clipboard-write"
      />
      <aside>
        <h2>Dev logins</h2>
        <dl>
          {Object.entries(logins).flatMap(([role, phone]) => [
            <dt key={role}>{role}</dt>,
            <dd key={phone}>{phone}</dd>,
          ])}
        </dl>
        <h2>Latest SMS</h2>
        <output>{sms?.text.match(/\b\d{6}\b/)?.[0]}</output>
        <p>{sms?.text ?? 'None yet. Any Indian mobile number can sign in.'}</p>
        <h2>Network</h2>
        <label>
          <input type="checkbox" onChange={setOffline} /> Offline
        </label>
      </aside>
    </main>
  );
};
