import { useState, type FormEvent, type ReactElement } from 'react';
import type { VoiceResponse } from '@/domain/voice/types';
import { performVoiceIntent } from '../fakes/fake-voice-intent';
import { PanelSection, type PanelProps } from '../shell/controls';
import { usePreviewScheme } from '../shell/use-preview-state';
import { SiriCard } from './SiriCard';
import './voice.css';

const EXAMPLE_LINES = { en: 'tomorrow 3pm #work report', ko: '내일 오후 3시 #장보기 우유' };

export function VoicePanel({ preview }: PanelProps): ReactElement {
  const { platform } = preview.device;
  const colorScheme = usePreviewScheme(preview);
  const [text, setText] = useState('');
  const [response, setResponse] = useState<VoiceResponse | null>(null);

  async function submitLine(event: FormEvent): Promise<void> {
    event.preventDefault();
    const nextResponse = await performVoiceIntent(text, platform);
    setResponse(nextResponse);
    if (nextResponse.status === 'added') setText('');
  }

  return (
    <PanelSection title="Siri and Shortcuts">
      <form className="voice-form" onSubmit={(event) => void submitLine(event)}>
        <input
          className="control"
          aria-label="Spoken line"
          placeholder={EXAMPLE_LINES[platform.locale.language]}
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
        <button className="control">Say it</button>
      </form>
      <div role="status">
        {response ? (
          <SiriCard response={response} colorScheme={colorScheme} />
        ) : (
          <p className="panel-note">Runs the “Add a to-do” intent, also while the app is closed.</p>
        )}
      </div>
    </PanelSection>
  );
}
