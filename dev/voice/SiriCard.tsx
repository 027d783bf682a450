import type { ReactElement } from 'react';
import type { Confirmation, VoiceResponse } from '@/domain/voice/types';
import { createTheme, type ColorScheme, type Theme } from '@/shared/theme/theme';
import { Icon } from '@/shared/ui/Icon';

interface Props {
  response: VoiceResponse;
  colorScheme: ColorScheme;
}

/** The system's dialog, above the preview's counterpart of ConfirmationSnippet.swift. */
export function SiriCard({ response, colorScheme }: Props): ReactElement {
  const theme = createTheme(colorScheme, 0);
  const confirmation = response.status === 'added' ? response.confirmation : null;
  return (
    <>
      <div className="siri-card">
        <span className="siri-app-icon" />
        <p>{response.status === 'added' ? response.confirmation.headline : response.prompt}</p>
        {confirmation && <Snippet confirmation={confirmation} theme={theme} />}
      </div>
      {confirmation && <p className="panel-note">Without a screen: {confirmation.spokenText}</p>}
    </>
  );
}

function Snippet({ confirmation, theme }: { confirmation: Confirmation; theme: Theme }): ReactElement {
  const { title, dueLabel, repeatLabel, tags, warning } = confirmation;
  return (
    <>
      <span className="siri-circle" style={{ borderColor: theme.colors.control }} />
      <div>
        <p className="siri-title">{title}</p>
        <div className="siri-details">
          <span>{dueLabel}</span>
          {repeatLabel && (
            <div>
              <Icon name="repeat" size={14} color="currentColor" />
              {repeatLabel}
            </div>
          )}
          {tags.map(({ name, colorIndex }) => (
            <span key={name} style={{ color: theme.getAccent(colorIndex).text }}>{`#${name}`}</span>
          ))}
        </div>
        {warning && (
          <div className="siri-details">
            <div>
              <Icon name="notificationsOff" size={14} color="currentColor" />
              {warning}
            </div>
          </div>
        )}
      </div>
    </>
  );
}
